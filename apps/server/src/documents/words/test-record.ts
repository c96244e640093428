const en = {
  title: 'Test record',
  noVerdict: 'No verdict yet',
  attempt: 'Attempt',
  failing: 'Failing checks',
  tester: 'Tester',
  onHold: 'On hold',
  heldBy: (whoAndWhen: string) => `Held by ${whoAndWhen}`,
  lifted: 'Lifted once this was on the record',
  releasedBy: (name: string) => `Released by ${name}`,
  released: 'Hold, since released',
  earlierHolds: 'Earlier holds',
  checklist: 'Checklist',
  verdictBy: 'Verdict by',
  verdictAt: 'Verdict at',
  whySentBack: 'Why it was sent back to test',
  rework: 'Rework before this attempt',
  whyFailed: 'Why it was rejected',
  remark: 'Remark',
  category: (category: string) => `Defect category: ${category}`,
  addedLater: 'Added after the verdict'
};

const es: typeof en = {
  title: 'Registro de pruebas',
  noVerdict: 'Aún sin veredicto',
  attempt: 'Intento',
  failing: 'Comprobaciones con falla',
  tester: 'Probado por',
  onHold: 'Retenido',
  heldBy: (whoAndWhen) => `Retenido por ${whoAndWhen}`,
  lifted: 'Levantada al quedar esto en el registro',
  releasedBy: (name) => `Liberada por ${name}`,
  released: 'Retención ya liberada',
  earlierHolds: 'Retenciones anteriores',
  checklist: 'Lista de comprobación',
  verdictBy: 'Veredicto de',
  verdictAt: 'Fecha del veredicto',
  whySentBack: 'Por qué se devolvió a pruebas',
  rework: 'Corregido antes de este intento',
  whyFailed: 'Por qué se rechazó',
  remark: 'Observación',
  category: (category) => `Categoría del defecto: ${category}`,
  addedLater: 'Añadida después del veredicto'
};

export const TEST_RECORD = { en, es };
