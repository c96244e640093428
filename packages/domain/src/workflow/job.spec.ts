import { jobStageOf, stateOf, statesOf } from '..';
import { Oven } from '../../test/factory';

const owners = (oven) => ['installation', 'commissioning'].map((stage) => oven.task(stage).assigneeId);
const assign = (oven, who, stage, assigneeId) => oven.run(who, 'assign', { id: `u1~${stage}` }, { assigneeId });

describe('a job', () => {
  it('goes, with both its tasks, to the technician who resumes it, and not to an admin who does', () => {
    const oven = new Oven().upTo('complete');
    oven.act('technician', 'commissioning', 'stop', 'No gas');
    oven.act('admin', 'commissioning', 'resume');
    expect(owners(oven)).toEqual(['technician', 'technician']);
    oven.act('technician', 'commissioning', 'stop', 'Still no gas');
    expect(oven.act('technician2', 'commissioning', 'resume')).toBeNull();
    expect(owners(oven)).toEqual(['technician2', 'technician2']);
  });

  it('is reassigned and given back whole after Mark complete', () => {
    const oven = new Oven().upTo('complete');
    expect(assign(oven, 'admin', 'installation', 'technician2')).toBeNull();
    expect(owners(oven)).toEqual(['technician2', 'technician2']);
    expect(assign(oven, 'technician2', 'commissioning', null)).toBeNull();
    expect(owners(oven)).toEqual([null, null]);
  });

  it('keeps the name on an installation that has been signed for', () => {
    const oven = new Oven().upTo('complete');
    oven.sign('installation');
    assign(oven, 'admin', 'commissioning', 'technician2');
    expect(owners(oven)).toEqual(['technician', 'technician2']);
  });

  it('awaits its handover, with the reason, when nobody signs at sign-off, until a check fails', () => {
    const oven = new Oven().upTo('complete');
    oven.fill('technician', 'commissioning');
    expect(stateOf(oven.unit, 'commissioning')).toBe('in_progress');
    oven.act('technician', 'commissioning', 'unsigned', 'Chef has gone home');
    expect(stateOf(oven.unit, jobStageOf(oven.unit))).toBe('awaiting_handover');
    expect(statesOf('commissioning')).toContain('awaiting_handover');
    expect(oven.unit.stages.commissioning.stallReason).toBe('Chef has gone home');
    oven.answer('technician', 'commissioning', 'gas joints', 'false');
    expect(stateOf(oven.unit, 'commissioning')).toBe('in_progress');
  });
});

describe('a scan of another oven’s plate', () => {
  const scan = (oven, scannedSerial, who = 'technician', was?) =>
    oven.edit(who, 'installation', { scannedSerial, was: was && { scannedSerial: was.seen } });

  it('blocks Mark complete until the right plate is scanned, and cannot be wiped', () => {
    const oven = new Oven().upTo('deliver');
    oven.fill('technician', 'installation');
    scan(oven, 'SN-2');
    expect(scan(oven, '').body.code).toBe('required');
    expect(oven.act('technician', 'installation', 'complete').message).toBe(
      'Wrong oven: the label says SN-2, not SN-1'
    );
    scan(oven, 'sn-1');
    expect(oven.act('technician', 'installation', 'complete')).toBeNull();
    expect(oven.events.filter(({ code }) => code === 'plate_scanned').map(({ detail }) => detail)).toEqual([
      'SN-2',
      'sn-1'
    ]);
  });

  it('blocks the handover and the sign-off when it arrives late, over a colleague’s right scan', () => {
    const oven = new Oven().upTo('complete');
    oven.fill('technician', 'commissioning');
    scan(oven, 'SN-1');
    expect(scan(oven, 'SN-2', 'technician2', { seen: null })).toBeNull();
    expect(oven.sign('installation').body.code).toBe('wrong_oven');
    expect(oven.sign('commissioning').body.code).toBe('stage_failing');
    expect(scan(oven, 'SN-1', 'technician', { seen: 'SN-1' }).status).toBe(409);
  });
});

describe('reopening an installation', () => {
  it('needs a reason, goes on record, stops any signature, and keeps the answers of commissioning', () => {
    const oven = new Oven().upTo('complete');
    oven.fill('technician', 'commissioning');
    const { items } = oven.task('commissioning');
    expect(oven.act('technician', 'installation', 'unlock').body.code).toBe('required');
    expect(oven.act('technician', 'installation', 'unlock', 'Wrong answer on the hood')).toBeNull();
    expect(oven.events.at(-1)).toMatchObject({ code: 'unlock', detail: 'Wrong answer on the hood' });
    expect([jobStageOf(oven.unit), stateOf(oven.unit, 'installation')]).toEqual(['installation', 'in_progress']);
    expect(oven.sign('installation').body.code).toBe('not_complete');
    expect(oven.sign('commissioning').body.code).toBe('stage_undone');

    expect(oven.answer('technician', 'installation', 'Hood', 'n/a')).toBeNull();
    expect(oven.act('technician', 'installation', 'complete')).toBeNull();
    expect(oven.task('commissioning').items).toEqual(items);
    expect(oven.sign('commissioning')).toBeNull();
  });

  it('is refused once the customer has signed', () => {
    const oven = new Oven().upTo('complete');
    oven.sign('installation');
    expect(oven.act('admin', 'installation', 'unlock', 'Too late').body.code).toBe('task_approved');
  });
});
