import { assertOnlyUsedFonts } from './releaseFonts';

describe('assertOnlyUsedFonts', () => {
  it.each(['assets/Anuphan_700Bold.60cc.ttf', 'assets/Ionicons.b4eb.ttf', 'assets/error.d1ea.png'])(
    'accepts %s',
    (filePath) => {
      expect(() => assertOnlyUsedFonts([filePath])).not.toThrow();
    },
  );

  it.each(['assets/Anuphan_100Thin.1a2b.ttf', 'assets/MaterialCommunityIcons.6e43.ttf'])(
    'rejects %s',
    (filePath) => {
      expect(() => assertOnlyUsedFonts([filePath])).toThrow(`unused fonts: ${filePath}`);
    },
  );
});
