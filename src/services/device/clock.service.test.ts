import { createClock } from './clock.service';

describe('createClock', () => {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2027-05-12T09:00:45Z') });
  });

  it('notifies at the start of the next minute', () => {
    const onChange = jest.fn();
    createClock().subscribe(onChange);

    jest.advanceTimersByTime(14_999);
    expect(onChange).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it('stops after unsubscribing', () => {
    const onChange = jest.fn();
    const unsubscribe = createClock().subscribe(onChange);

    unsubscribe();
    jest.advanceTimersByTime(120_000);

    expect(onChange).not.toHaveBeenCalled();
  });
});
