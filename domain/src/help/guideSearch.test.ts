import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { findPassages, searchGuides } from './guideSearch';

describe('searchGuides', () => {
  test.each([
    ['PAPER JAM', 'printer-errors'],
    ['guestb', 'guestbook'],
    ['pritner erors', 'printer-errors'],
    ['tempalte', 'templates'],
    ['citzen', 'citizen-printers'],
    ['CX-02', 'citizen-printers'],
    ['wi-fi', 'offline'],
    ['luma', 'dslrbooth-lumabooth'],
    ['overt', 'event-night'],
  ])('"%s" finds %s first', (query, guideId) => {
    expect(searchGuides(query)[0]?.guideId).toBe(guideId);
  });

  test.each(['', '?!', 'zzzzqq', 'invoices', '写真'])('"%s" finds nothing', (query) => {
    expect(searchGuides(query)).toEqual([]);
  });
});

describe('findPassages', () => {
  test.each([
    ['How do I add a new booth?', 'first-booth', 'pair-the-booth'],
    ['my pairing code expired', 'first-booth', 'if-the-code-doesnt-work'],
    [
      'Where do I put the trigger URL in dslrBooth?',
      'dslrbooth-lumabooth',
      'count-guests-and-prints',
    ],
    ['Is there an API for my own software?', 'self-built-booths', 'report-guests-and-prints'],
    ['how many prints on a DS620 roll', 'dnp-printers', 'prints-on-a-roll'],
    ['How do I set up a Citizen printer?', 'citizen-printers', 'get-exact-levels'],
    ['How do I clear a paper jam?', 'printer-errors', 'paper-jam'],
    ['the ribbon snapped, what now', 'printer-errors', 'ribbon-problem'],
    ['printer isnt showing up in the app', 'printer-errors', 'no-printer-reported'],
    ['I’m not getting notifications', 'alerts', 'turn-on-notifications'],
    ['Client wants an extra hour', 'event-night', 'add-overtime'],
    ['will the paper last the night?', 'event-night', 'will-the-paper-last'],
    ['how do I put my logo on the lock screen', 'lock', 'change-the-lock-screen'],
    ['forgot the staff pin', 'pins', 'forgotten-or-blocked-pin'],
    ['The venue has no wifi, will it still work?', 'offline', 'at-a-venue-with-no-internet'],
    ['photos dont line up with the template', 'templates', 'photos-dont-line-up'],
    ['How do I send the gallery to my client?', 'albums', 'create-the-link'],
    ['why are pictures missing from the album', 'uploads', 'photos-are-missing'],
    ['guestbok mic not working', 'guestbook', 'the-camera-or-microphone-doesnt-work'],
    ['What does conversion mean?', 'stats', 'what-the-numbers-mean'],
    ['How do I invite an attendant?', 'team', 'invite-staff'],
    ['dslrbooth keeps crashing', 'booth-controls', 'the-booth-software-keeps-closing'],
    ['I paid for a template and it’s missing', 'templates', 'buy-a-design'],
    ['does it work with a Canon Selphy', 'printer-errors', 'other-makes-of-printer'],
    ['can I log in with face id', 'account', 'add-a-passkey'],
  ])('"%s" is answered by %s#%s', (question, guideId, anchor) => {
    expect(findPassages(question)).toContainEqual(expect.objectContaining({ guideId, anchor }));
  });

  test.each([
    'What’s the weather tomorrow?',
    'How much should I charge for a wedding?',
    'Write me a poem about photo booths',
    'Which camera lens is best for portraits?',
    'How do I send an invoice?',
    'Where can I buy cheap props?',
    'hello',
    '???',
  ])('"%s" is declined', (question) => {
    expect(findPassages(question)).toEqual([]);
  });

  test('returns at most two passages for any text', () => {
    fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => findPassages(text).length <= 2));
  });
});
