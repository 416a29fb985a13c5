import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { font } from './tokens';

export const fontFiles = {
  [font.regular]: AtkinsonHyperlegibleNext_400Regular,
  [font.bold]: AtkinsonHyperlegibleNext_700Bold,
  ...MaterialCommunityIcons.font,
};
