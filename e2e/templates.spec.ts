import { ok, withFactory } from './support';

const factory = withFactory();
const PATH = '/templates/crating';
const GAP = { label: 'Door gap', kind: 'number', required: true, min: 2, max: 4, unit: 'mm' };
const STRAPS = { label: 'Straps tight', kind: 'bool', required: true };

const inForce = (path = PATH) => ok(factory.server.admin.get(path));
const colleagueSaves = (items, path = PATH) => ok(factory.server.admin.put(path, { items }));

async function raiseLimit(admin) {
  await admin.tap(/^Door gap/);
  await admin.type('Maximum', '6');
}

async function editor(path = PATH) {
  await colleagueSaves([GAP, STRAPS]);
  const admin = await factory.phoneOf('admin');
  await admin.go(path);
  return admin;
}

it('says that a kept draft is one, shows what is in force, and discards it', async () => {
  const admin = await editor();
  await raiseLimit(admin);
  await admin.tap('Done');
  await admin.sees('Your draft, not saved yet');
  await admin.tap('Back');
  await admin.go('/templates');
  await admin.tap(/Unsaved draft/);
  await admin.sees('Revision 2 is still in force.');
  await admin.sees('Not saved. In force: Maximum: 4');
  await admin.tap('Discard');
  await admin.tap('Discard changes');
  await admin.seesNo('Your draft, not saved yet');
  await admin.reload();
  await admin.seesButton(/^Door gap.*2 – 4 mm/);
  expect(await inForce()).toMatchObject({ revision: 2, items: [GAP, STRAPS] });
});

it('keeps what a colleague changed meanwhile, and asks only about a real clash', async () => {
  const admin = await editor();
  await raiseLimit(admin);
  await admin.type('Help text', 'At the hinge');
  await colleagueSaves([
    { ...GAP, min: 1, max: 5 },
    { ...STRAPS, required: false }
  ]);
  await admin.sees('Default · Revision 3');
  await admin.tap('Done');
  await admin.tap('Save');
  await admin.sees('Changed by Admin; your edit not applied');
  await admin.sees('Door gap · Maximum');
  expect(await admin.page.getByRole('dialog').getByRole('radio').allInnerTexts()).toEqual(['Theirs: 5', 'Mine: 6']);
  await admin.tap('Reapply');
  await admin.sees('Choose one');
  await admin.choose('Mine: 6');
  await admin.tap('Reapply');
  await admin.sees('Saved as revision 4');
  expect((await inForce()).items).toMatchObject([{ min: 1, max: 6, help: 'At the hinge' }, { required: false }]);
});

it('joins a new variant to the one that a colleague made meanwhile', async () => {
  const path = `${PATH}?fuel=propane`;
  const admin = await editor(path);
  await raiseLimit(admin);
  await admin.tap('Done');
  await colleagueSaves([GAP, STRAPS, { ...STRAPS, label: 'Regulator packed' }], path);
  await admin.seesButton(/^Regulator packed/);
  await admin.tap('Save');
  await admin.sees('Saved as revision 2');
  expect((await inForce(path)).items).toMatchObject([{ max: 6 }, STRAPS, { label: 'Regulator packed' }]);
});

it('imports a list from a spreadsheet, shows its revision, and moves the tests not yet begun', async () => {
  const oven = await factory.server.oven();
  const admin = await editor('/templates/production');
  const pick = (...rows) => {
    const buffer = Buffer.from(['Section,Check,Type,Min,Max,Unit,Standard', ...rows].join('\r\n'));
    return admin.pickFiles('Choose a file', { name: 'checks.csv', mimeType: 'text/csv', buffer });
  };
  await admin.tap('More');
  await admin.tap('Import a list');
  await pick('Door,Door gap,Number,4,2,mm,');
  await admin.sees('Row 2: “Door gap”: the minimum is above the maximum');
  await pick('Door,Door gap,Number,2,4,mm,', 'Electrical,Earth bond resistance,Number,0,0.2,Ω,IEC');
  await admin.sees('“Standard”, such as “IEC”');
  await admin.seesNo('Import 2 items');
  await admin.choose('Leave out');
  await admin.type('Reason for the change (optional)', 'Our own list');
  await admin.tap('Import 2 items');
  await admin.sees('Saved as revision 2');

  await admin.tap(/^1 test not yet begun/);
  await admin.tap('Move 1 test');
  await admin.sees('1 test moved');
  expect((await oven.task('production')).items).toMatchObject([GAP, { max: 0.2 }]);

  await admin.tap(/^Default.*Revision 2/);
  await admin.tap('More');
  await admin.tap('Revisions');
  await admin.tap(/^Revision 2.*In force.*Admin.*Our own list/s);
  await admin.sees('What changed');
  await admin.sees('Removed');
  expect(String(await admin.download('Export as CSV'))).toContain('Door,Door gap,Number,Yes,2,4,mm');
});
