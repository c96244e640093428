import {
  check,
  editUnitSchema,
  isMistyped,
  labelNames,
  partCodesOn,
  recallQuery,
  shipmentSchema,
  unitsNear,
  unitsOnLabel,
  wrongSerialOf
} from '.';

const unitsOf = (...serials) => serials.map((serial) => ({ serial }));

it.each([
  ']Q1OV-7201',
  ']C0ov-7201\r',
  '\u0002OV-7201\u0003',
  '(01)09506000134352(21)OV-7201(10)L7',
  ']d2010950600013435221OV-7201\u001d10L7',
  ']C121OV-7201',
  '\u001d01095060001343521127010621OV-7201',
  '010950600013435210L7\u001d21OV-7201',
  'https://ovens.example/units/OV-7201/',
  ']Q1HTTPS://OVENS.EXAMPLE/find?serial=OV%2D7201',
  'https://id.example/01/09506000134352/10/L7/21/OV-7201?11=270106',
  'https://id.example/01/09506000134352/21/OV-7201?next=/21/OV-720',
  'https://ovens.example/units/OV-7201?lang=es',
  'https://ovens.example/units/OV-7201/?ref=OV-720&id=7201',
  'https://ovens.example/units/OV-7201#7201',
  'https://ovens.example/units/OV-7201?from=/01/09506000134352/21/OV-720',
  'https://ovens.example/deck2/find?lot=L7&SN=OV-7201&copy=7201#L7',
  'https://ovens.example/v2/find?v=7201&id=OV-7201',
  'https://ovens.example/find?oven=OV-7201&utm_source=L7',
  'https://ovens.example/find?OV-7201',
  'https://ovens.example/#OV-7201',
  'https://ovens.example/app/#/units/OV-7201?tab=7201'
])('takes %j for that oven, and for no other', (scanned) => {
  expect(unitsOnLabel(scanned, unitsOf('OV-720', 'OV-7201', '7201', 'L7'))).toEqual(unitsOf('OV-7201'));
  expect([wrongSerialOf('OV-7201', scanned), wrongSerialOf('OV-7202', scanned)?.toUpperCase()]).toEqual([
    null,
    'OV-7201'
  ]);
});

it('reads a serial of letters alone from an address with a query and a fragment', () => {
  expect(labelNames('https://ovens.example/units/ALPHA?lang=es&v=2#manual', 'ALPHA')).toBe(true);
});

it('reads no GS1 field into a plain serial, and prefers a serial that is the whole label', () => {
  expect(labelNames('21500', '500')).toBe(false);
  expect(unitsOnLabel('(21)500', unitsOf('500', '(21)500'))).toEqual(unitsOf('(21)500'));
  expect(wrongSerialOf('OV-1', '(99')).toBe('(99');
});

it('takes both the serial and the lot from a part’s label', () => {
  expect(partCodesOn('(01)09506000134352(10)L7(21)V-1')).toEqual(['V-1', 'L7']);
  expect(partCodesOn(']C0LOT 7')).toEqual(['LOT 7']);
});

it.each(['OVß501', "OV'501", 'OV)(à&', 'ЩМ-501'])('offers the oven that a scanner typed as %s', (scanned) => {
  const units = unitsOf('OV-502', 'OV-501', 'OV-5011');
  expect([unitsOnLabel(scanned, units), unitsNear(scanned, units)]).toEqual([[], unitsOf('OV-501')]);
  expect([isMistyped(scanned, 'OV-501'), isMistyped(scanned, 'OV-502')]).toEqual([true, false]);
});

it('offers the nearest serials for a slip, and none for another kind of label', () => {
  expect(unitsNear('0V-501', unitsOf('OV-501', 'OV-502'))).toEqual(unitsOf('OV-501'));
  expect(unitsNear('1Z999AA10123456784', unitsOf('OV-501', '999'))).toEqual([]);
});

it('drops a scanner’s prefix from a code that is scanned into a form', () => {
  expect(check(editUnitSchema, { serial: ']Q1OV-7201' }).value.serial).toBe('OV-7201');
  expect(check(shipmentSchema, { trackingNo: ']C01Z999AA1' }).value.trackingNo).toBe('1Z999AA1');
  expect(check(recallQuery, { part: ']C0L7' }).value.part).toBe('L7');
});
