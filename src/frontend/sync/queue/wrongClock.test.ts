import {expect} from 'vitest';
import {DAY_MS, MINUTE_MS} from '../../../common/time';
import {expectWalkStored, participationsIn, test} from '../testing/searchTest';

const ERRORS = [
  ['10 minutes fast', 10 * MINUTE_MS],
  ['10 minutes slow', -10 * MINUTE_MS],
  ['a day fast', DAY_MS],
  ['a day slow', -DAY_MS],
];

test.for(ERRORS)(
  'a clock %s: tracked as usual, through a restart with no signal',
  async ([, clockErrorMs], {newPhone, creator, alert}) => {
    const phone = await newPhone({clockErrorMs});
    await phone.join(alert);
    await phone.walk(5);
    expect(await participationsIn(creator, alert)).toMatchObject([
      {state: 'active', pointCount: 5},
    ]);

    phone.link.goOffline();
    await phone.restart();
    await phone.walk(5);
    phone.link.goOnline();
    await phone.client.queue.flush();
    await expectWalkStored(phone, alert);
  },
);

test.for(ERRORS)(
  'a clock %s, then put right mid-walk with no signal: no point is lost or misdated',
  async ([, clockErrorMs], {newPhone, alert}) => {
    const phone = await newPhone({clockErrorMs});
    await phone.join(alert);
    phone.link.goOffline();
    await phone.walk(5);
    phone.clockErrorMs = 0;
    await phone.walk(5);
    phone.link.goOnline();
    await phone.client.queue.flush();
    await expectWalkStored(phone, alert);
  },
);
