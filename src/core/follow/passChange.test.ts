import { createSessionDriver } from '@dev/testing/drivers/followSessionDriver';

/** The return leg runs 90 m east of the outbound one. */
const HAIRPIN_PATH = '0,0 0,2000 90,2000 90,0';

test.each([
  ['toward', '0,500 70,500'],
  ['across', '0,500 300,500'],
])('progress holds while the hiker strays %s another pass', (_direction, strayPath) => {
  const driver = createSessionDriver({ path: HAIRPIN_PATH });

  driver.walkPath(`0,0 ${strayPath} 0,500`);

  const maxAlongM = Math.max(...driver.history.map(({ distanceAlongM }) => distanceAlongM));
  expect(maxAlongM).toBeCloseTo(500, -2);
});

test('progress moves to another pass once the hiker follows it', () => {
  const driver = createSessionDriver({ path: HAIRPIN_PATH });

  driver.walkPath('0,0 0,500 90,500 90,400');

  expect(driver.session.distanceAlongM).toBeCloseTo(3690, 0);
});

test('progress moves to a distant pass as soon as the hiker reaches it', () => {
  const driver = createSessionDriver({ path: '0,0 0,2000 600,2000 600,0' });

  driver.walkPath('0,0 0,500 600,500');

  expect(driver.session.distanceAlongM).toBeCloseTo(4100, -1);
});

test('progress moves to another pass at the first fix after an outage', () => {
  const driver = createSessionDriver({ path: HAIRPIN_PATH });
  driver.walkPath('0,0 0,500');
  driver.advanceClock(3_600_000);

  driver.walkPath('90,500');

  expect(driver.session.distanceAlongM).toBeCloseTo(3590, 0);
});

test('progress resumes on the same leg of an out-and-back after a visit to a later pass', () => {
  const driver = createSessionDriver({ path: '0,0 0,1500 0,0 150,0 150,1500' });

  driver.walkPath('0,0 0,500 150,500 0,500');

  expect(driver.session.distanceAlongM).toBeCloseTo(500, 0);
});

test('straying across the end of the route does not pause alerts', () => {
  const driver = createSessionDriver({ path: '0,0 0,2000 90,2000 90,500' });

  driver.walkPath('0,0 0,500 300,500');

  expect(driver.alerts).toEqual(['offRoute']);
});
