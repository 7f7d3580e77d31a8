export const mapSizes = {
  inline: 280,
  compact: 200,
  control: 36,
  routeWidth: 4,
  routeCasingWidth: 7,
  labelHeight: 24,
  labelCharacterWidth: 8,
  labelPointer: 5,
  scaleBarMaxWidth: 64,
  minCell: 10,
} as const;
