import { font, radius, space, touch } from './tokens';

/** The box that every kind of form field is drawn in. */
export const fieldBox = {
  flexDirection: 'row',
  alignItems: 'center',
  minHeight: touch.walking,
  paddingLeft: space.md,
  borderWidth: 1,
  borderRadius: radius.field,
} as const;

export const fieldText = {
  fontFamily: font.regular,
  fontSize: 16,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;
