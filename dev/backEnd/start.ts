/** Starts the servers behind the app, and returns the function that stops them. */
export async function startBackEnd(): Promise<() => Promise<void>> {
  return async () => {};
}
