export const SCREEN = { width: 360, height: 740, scale: 2, fontScale: 1 };

export default { getConstants: () => ({ Dimensions: { window: SCREEN, screen: SCREEN } }) };
