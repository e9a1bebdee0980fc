/** A target is paper and ink in either theme; only its glare is lowered in the dark. */
export const TARGET_COLORS = {
  paper: { light: '#F6EFDC', dark: '#D6CEB9' },
  black: '#1C1B1A',
  onPaper: '#4A443C',
  onBlack: '#D9D3C5',
  grid: '#4A443C40',
  benchRest: '#1F5FA8',
  benchRestBand: '#1F5FA840',
  hit: '#FF4D00',
  hitEdge: '#FFF6EC',
  otherHit: '#8F8A85',
  group: '#2FA8FF',
  groupHalo: '#0B2236B3'
};
