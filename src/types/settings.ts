export type Units = 'metric' | 'imperial';

export type ClockFormat = '12' | '24';
