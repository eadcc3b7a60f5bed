import { themes } from './colors';

// Relative luminance as WCAG 2 defines it.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.values(themes))('the $name theme', ({ colors, gradients }) => {
  const pageSurfaces = [colors.background, colors.surface, colors.primaryTint, colors.track, ...gradients.panel];
  const backgroundsByTextColor = {
    text: pageSurfaces,
    textSecondary: pageSurfaces,
    primary: pageSurfaces,
    onPrimary: [colors.primary, ...gradients.selection],
    warningText: [colors.warningSurface, ...gradients.panel],
    error: [colors.background, colors.surface, colors.errorSurface],
    inverseText: [colors.inverseSurface],
    inverseTextSecondary: [colors.inverseSurface],
    inverseAccent: [colors.inverseSurface, colors.inverseSelection],
  };

  test.each(Object.entries(backgroundsByTextColor))(
    '%s has a contrast of 4.5 on its backgrounds',
    (name, backgrounds) => {
      const ratios = backgrounds.map((background) => getContrastRatio(colors[name], background));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
