import { createSessionDriver } from '@dev/testing/drivers/followSessionDriver';

const LOOP_PATH = '0,0 0,500 500,500 500,0 0,0';

describe('arrival', () => {
  test.each([
    [35, []],
    [25, ['arrival']],
  ])('%d m before the end, the alerts are %j', (remainingM, expectedAlerts) => {
    const driver = createSessionDriver();

    driver.walkPath(`0,4800 0,${5000 - remainingM}`);

    expect(driver.alerts).toEqual(expectedAlerts);
  });

  test('needs 100 m of walking toward the end', () => {
    const driver = createSessionDriver();

    driver.walkPath('0,4910 0,5000');

    expect(driver.session.hasArrived).toBe(false);
  });

  test('happens after a walk away from the end and back', () => {
    const driver = createSessionDriver();

    driver.walkPath('0,5000 0,4500 0,5000');

    expect(driver.session.hasArrived).toBe(true);
  });

  test('counts the distance walked without GPS', () => {
    const driver = createSessionDriver();
    driver.walkPath('0,0');
    driver.advanceClock(3_600_000);

    driver.walkPath('0,4990');

    expect(driver.session.hasArrived).toBe(true);
  });

  test('happens on a loop that was mostly walked without GPS', () => {
    const driver = createSessionDriver({ path: LOOP_PATH });
    driver.walkPath('0,0 0,500 100,500');
    driver.advanceClock(3_600_000);

    driver.walkPath('10,0');

    expect(driver.session.hasArrived).toBe(true);
  });

  test('pauses alerts for the walk on to the car', () => {
    const driver = createSessionDriver();

    driver.walkPath('0,4800 0,5000 400,5000');

    expect(driver.alerts).toEqual(['arrival']);
  });

  test('resumes alerts on the route 100 m from the end', () => {
    const driver = createSessionDriver();

    driver.walkPath('0,4800 0,5000 0,4850 80,4850');

    expect(driver.alerts).toEqual(['arrival', 'offRoute']);
  });

  test('keeps alerts paused when the way to the car follows the first meters of a loop', () => {
    const driver = createSessionDriver({ path: LOOP_PATH });

    driver.walkPath(`${LOOP_PATH} 0,80 -300,80`);

    expect(driver.alerts).toEqual(['arrival']);
  });

  test('does not happen on a loop walked backward', () => {
    const driver = createSessionDriver({ path: LOOP_PATH });

    driver.walkPath('0,0 500,0 500,500 0,500 0,0');

    expect(driver.alerts).toEqual([]);
  });

  test('does not happen on the return from a false start along the last leg of a loop', () => {
    const driver = createSessionDriver({ path: LOOP_PATH });

    driver.walkPath('0,0 200,0 0,0');

    expect(driver.alerts).toEqual([]);
  });

  test('does not happen on a return to the start from 400 m along an out-and-back', () => {
    const driver = createSessionDriver({ path: '0,0 0,3000 0,0' });

    driver.walkPath('0,0 0,400 0,0');

    expect(driver.alerts).toEqual([]);
  });

  test('happens at the end of an out-and-back that was started a second time', () => {
    const driver = createSessionDriver({ path: '0,0 0,3000 0,0' });

    driver.walkPath('0,0 0,400 0,0 0,3000 0,0');

    expect(driver.alerts).toEqual(['arrival']);
  });

  test('does not happen where the route passes its own end', () => {
    const driver = createSessionDriver({ path: '0,-500 0,500 500,500 500,0 0,0' });

    driver.walkPath('0,-500 0,400');

    expect(driver.alerts).toEqual([]);
  });
});

describe('the reverse offer', () => {
  test.each([
    [130, 'none'],
    [170, 'visible'],
  ])('after %d m against the direction of the route is %s', (distanceM, expectedOffer) => {
    const driver = createSessionDriver();

    driver.walkPath(`0,500 0,1000 0,${1000 - distanceM}`);

    expect(driver.session.reverseOffer).toBe(expectedOffer);
  });

  test('appears on a loop walked backward', () => {
    const driver = createSessionDriver({ path: LOOP_PATH });

    driver.walkPath('0,0 220,0');

    expect(driver.session.reverseOffer).toBe('visible');
  });

  test('never appears when the hiker turns back early on an out-and-back', () => {
    const driver = createSessionDriver({ path: '0,0 0,15000 0,0' });

    driver.walkPath('0,0 0,800 0,200');

    expect(driver.history.map(({ reverseOffer }) => reverseOffer)).not.toContain('visible');
  });

  test('does not appear when the hiker rejoins further back', () => {
    const driver = createSessionDriver();

    driver.walkPath('0,800 0,1000 100,1000 100,600 0,600');

    expect(driver.session.reverseOffer).toBe('none');
  });

  test('disappears when the hiker walks forward again', () => {
    const driver = createSessionDriver();
    driver.walkPath('0,1000 0,500');

    driver.walkPath('0,500 0,580');

    expect(driver.session.reverseOffer).toBe('none');
  });

  test('stays dismissed while the hiker keeps walking backward', () => {
    const driver = createSessionDriver();
    driver.walkPath('0,1000 0,800');

    driver.dispatchEvent({ type: 'dismissReverseOffer' });
    driver.walkPath('0,800 0,200');

    expect(driver.session.reverseOffer).toBe('dismissed');
  });

  test('appears again at a later turn after it was dismissed', () => {
    const driver = createSessionDriver();
    driver.walkPath('0,1000 0,800');
    driver.dispatchEvent({ type: 'dismissReverseOffer' });

    driver.walkPath('0,800 0,1500 0,1300');

    expect(driver.session.reverseOffer).toBe('visible');
  });
});

describe('reversing', () => {
  test('mirrors progress and hides the offer', () => {
    const driver = createSessionDriver();
    driver.walkPath('0,1000 0,800');
    const { distanceAlongM } = driver.session;

    driver.reverseRoute();

    expect(driver.session.distanceAlongM).toBeCloseTo(5000 - distanceAlongM);
    expect(driver.session.reverseOffer).toBe('none');
  });

  test('arrives at the former start', () => {
    const driver = createSessionDriver();
    driver.walkPath('0,250 0,50');

    driver.reverseRoute();
    driver.walkPath('0,50 0,0');

    expect(driver.alerts).toEqual(['arrival']);
  });

  test('resumes alerts after an arrival', () => {
    const driver = createSessionDriver();
    driver.walkPath('0,4800 0,5000');

    driver.reverseRoute();
    driver.walkPath('0,5000 80,5000');

    expect(driver.alerts).toEqual(['arrival', 'offRoute']);
  });
});
