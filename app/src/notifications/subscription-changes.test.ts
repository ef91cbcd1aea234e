import { getSubscriptionChanges } from './subscription-changes';

const SUBSCRIPTION = { flightId: 'AA943-MIA-STT-2027-01-10', pushToken: 'token-1', use24h: false };
const SYNCHRONIZED_STATE = {
  followedFlightIds: [SUBSCRIPTION.flightId],
  sentSubscriptions: [SUBSCRIPTION],
  pushToken: 'token-1',
  use24h: false,
  shouldResend: false,
};

function getChanges(overrides: Partial<Parameters<typeof getSubscriptionChanges>[0]>) {
  return getSubscriptionChanges({ ...SYNCHRONIZED_STATE, ...overrides });
}

it('changes nothing when every followed flight has been sent', () => {
  expect(getChanges({})).toEqual({ deletions: [], upserts: [] });
});

it('sends a newly followed flight', () => {
  expect(getChanges({ sentSubscriptions: [] })).toEqual({ deletions: [], upserts: [SUBSCRIPTION] });
});

it('sends a flight again when shouldResend is true', () => {
  expect(getChanges({ shouldResend: true })).toEqual({ deletions: [], upserts: [SUBSCRIPTION] });
});

it('sends a new clock format without a deletion', () => {
  expect(getChanges({ use24h: true })).toEqual({
    deletions: [],
    upserts: [{ ...SUBSCRIPTION, use24h: true }],
  });
});

it('replaces the subscription of an old token', () => {
  expect(getChanges({ pushToken: 'token-2' })).toEqual({
    deletions: [SUBSCRIPTION],
    upserts: [{ ...SUBSCRIPTION, pushToken: 'token-2' }],
  });
});

it('deletes an unfollowed flight even without a current token', () => {
  expect(getChanges({ followedFlightIds: [], pushToken: undefined })).toEqual({
    deletions: [SUBSCRIPTION],
    upserts: [],
  });
});

it('keeps a followed flight while the token is unknown', () => {
  expect(getChanges({ pushToken: undefined })).toEqual({ deletions: [], upserts: [] });
});
