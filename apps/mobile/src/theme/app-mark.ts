/** The app's mark on a 100-unit square: two rings and a hit just off centre. */
export const APP_MARK = {
  ringRadii: [30, 17],
  ringWidth: 5,
  hit: { x: 52.5, y: 47.5, radius: 7 }
};
