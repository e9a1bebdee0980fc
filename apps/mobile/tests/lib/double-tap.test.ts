import { isSecondTap } from '@/lib/double-tap';

test('a second tap in the same place is ignored, unless both are on keys', () => {
  const clock = jest.spyOn(performance, 'now');

  function tap(atMs: number, pageX: number, repeats = false) {
    clock.mockReturnValue(atMs);

    return isSecondTap({ nativeEvent: { pageX, pageY: 300 } }, repeats);
  }

  expect([tap(1000, 50), tap(1200, 55)]).toEqual([false, true]);
  expect([tap(1300, 150), tap(1800, 150)]).toEqual([false, false]);
  expect([tap(1900, 150, true), tap(2000, 150, true)]).toEqual([true, false]);
  expect([isSecondTap({}), isSecondTap({})]).toEqual([false, false]);
  clock.mockRestore();
});
