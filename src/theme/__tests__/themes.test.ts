import { darkTheme, lightTheme, TONES } from '../themes';
import { heroGradients } from '../tokens';

const TEXT_CONTRAST = 4.5;
const CONTROL_CONTRAST = 3;

function parseChannels(color: string): number[] {
  return (color.match(/[0-9a-f]{2}/gi) ?? []).map((byte) => parseInt(byte, 16) / 255);
}

/** The luminance of `color` painted over the opaque `backdrop`, as WCAG 2 defines it. */
function calculateLuminance(color: string, backdrop = color): number {
  const channels = parseChannels(color);
  const backdropChannels = parseChannels(backdrop);
  const alpha = channels[3] ?? 1;
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = (channels[index] ?? 0) * alpha + (backdropChannels[index] ?? 0) * (1 - alpha);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function calculateContrast(foreground: string, background: string, backdrop?: string): number {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background, backdrop)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tints }) => {
  describe.each(['background', 'surface'] as const)('on the %s', (backdropName) => {
    const backdrop = colors[backdropName];

    it.each(['text', 'textSecondary', ...TONES] as const)('has readable %s text', (name) => {
      expect(calculateContrast(colors[name], backdrop)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
    });

    it.each(TONES)('has readable %s text on its tint', (tone) => {
      const contrast = calculateContrast(colors[tone], tints[tone], backdrop);
      expect(contrast).toBeGreaterThanOrEqual(TEXT_CONTRAST);
    });

    it('has visible control borders', () => {
      const contrast = calculateContrast(colors.controlBorder, backdrop);
      expect(contrast).toBeGreaterThanOrEqual(CONTROL_CONTRAST);
    });
  });

  it.each(['fuelBar', 'serviceBar', 'expenseBar', 'modificationBar'] as const)(
    'has a visible %s on a card',
    (name) => {
      expect(calculateContrast(colors[name], colors.surface)).toBeGreaterThanOrEqual(
        CONTROL_CONTRAST,
      );
    },
  );

  it('has readable text on the primary colour', () => {
    const contrast = calculateContrast(colors.onPrimary, colors.primary);
    expect(contrast).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });
});

describe('a hero card', () => {
  const { onHero, photoOverlay } = darkTheme.colors;

  it.each(Object.values(heroGradients).flat())('has readable text on %s', (gradientStop) => {
    expect(calculateContrast(onHero, gradientStop)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });

  it('has readable text over a white photo', () => {
    expect(calculateContrast(onHero, photoOverlay, onHero)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });
});
