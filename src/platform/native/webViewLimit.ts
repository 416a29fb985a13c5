/** Android's WebView takes HTML as base64 of up to 20 MiB, and shows a blank page for more. */
export const MOST_HTML_BYTES = 15e6;
