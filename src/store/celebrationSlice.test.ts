import { celebrationEnded, celebrationSlice, matchReported } from './celebrationSlice';

const FIRST_MATCH = { matchId: 'm1', itemTitles: ['Lamp', 'Tent'] };
const SECOND_MATCH = { matchId: 'm2', itemTitles: ['Desk', 'Bike'] };
const stateAfterFirstMatch = [matchReported(FIRST_MATCH), celebrationEnded()].reduce(
  celebrationSlice.reducer,
  celebrationSlice.getInitialState(),
);

test('a match that is reported again is not celebrated again', () => {
  const state = celebrationSlice.reducer(stateAfterFirstMatch, matchReported(FIRST_MATCH));

  expect(state.visibleMatch).toBeNull();
});

test('another match is celebrated', () => {
  const state = celebrationSlice.reducer(stateAfterFirstMatch, matchReported(SECOND_MATCH));

  expect(state.visibleMatch).toEqual(SECOND_MATCH);
});
