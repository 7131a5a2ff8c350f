import { listRecentValues } from '../recentValues';

it('lists distinct values newest first, in their latest spelling', () => {
  const stations = ['ring road', 'Airport', undefined, 'Ring Road'];
  expect(listRecentValues(stations, (station) => station)).toEqual(['Ring Road', 'Airport']);
});

it('lists at most four values', () => {
  expect(listRecentValues([...'abcdef'], (station) => station)).toEqual(['f', 'e', 'd', 'c']);
});
