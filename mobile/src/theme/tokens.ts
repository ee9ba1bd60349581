import { Platform, type TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { row: 12, field: 16, sheet: 24, pill: 999 } as const;
export const SIZE = { target: 44, header: 52, field: 52, checkbox: 24, icon: 20, smallIcon: 14, column: 640 } as const;

const fontFamily = Platform.select({ ios: 'Avenir Next', web: 'System' });

export const TYPE = {
  display: { fontFamily, fontSize: 28, fontWeight: '700' },
  title: { fontFamily, fontSize: 18, fontWeight: '700' },
  strong: { fontFamily, fontSize: 16, fontWeight: '600' },
  body: { fontFamily, fontSize: 16 },
  meta: { fontFamily, fontSize: 13 },
  tag: { fontFamily, fontSize: 12, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;
