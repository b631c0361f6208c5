import {launchAs, see, seeNo} from '../support/phone';
import {company, fake, inNewWorld} from '../support/world';

inNewWorld();

const IN_ORDER = {automatic: true, lastAt: '2027-03-09T20:30:00.000Z', overdue: false, failed: false};

async function launchWith(status: object) {
    fake.answer('getBackupStatus', {...IN_ORDER, ...status});
    await launchAs(company.admin);
}

test('Dashboard says nothing of backups that are in order', async () => {
    await launchWith({});
    expect(fake.sent('getBackupStatus')).toHaveLength(1);
    seeNo(/backup/);
});

test('Dashboard says when the last backup is old', async () => {
    await launchWith({lastAt: '2027-03-05T06:00:00.000Z', overdue: true});
    see('The daily backup is overdue', /^Last backup: Fri 5 Mar 2027, 11:30/);
});

test('Dashboard says when the backup failed', async () => {
    await launchWith({lastAt: null, failed: true});
    see('The daily backup failed', /^There is no backup yet/);
});
