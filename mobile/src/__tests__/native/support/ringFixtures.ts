export const callId = '3f2c8a54-7b1e-4c9d-a6f0-5d8e2b7c1a93';
export const callSummary = { callId, entranceName: 'Front door' };
export const incomingCall = { ...callSummary, timeoutMs: 30_000 };
export const ringMessage = {
  type: 'call:ring',
  ...callSummary,
  ringDeadline: '2027-01-08T10:00:45.000Z',
};
