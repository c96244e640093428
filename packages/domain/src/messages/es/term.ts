import type { term as english } from '../en/term';

export const term: typeof english = {
  stage: {
    production: 'Producción',
    crating: 'Embalaje',
    accounting: 'Contabilidad',
    shipping: 'Envío',
    installation: 'Instalación',
    commissioning: 'Puesta en marcha',
    inspection: 'Inspección de entrega'
  },
  role: {
    production: 'Producción',
    crating: 'Embalaje',
    shipping: 'Envíos',
    dealer: 'Distribuidor',
    technician: 'Técnico',
    accounting: 'Contabilidad',
    admin: 'Administrador'
  },
  state: {
    pending: 'Pendiente',
    in_progress: 'En curso',
    approved: 'Aprobado',
    rejected: 'Rechazado',
    confirmed: 'Confirmado',
    dispatched: 'Despachado',
    awaiting_inspection: 'Por inspeccionar',
    inspected: 'Inspeccionado',
    awaiting_handover: 'Por entregar',
    incoming: 'En camino',
    stopped: 'Detenido',
    not_reached: 'Aún no'
  },
  outcome: {
    pass: 'Aprobada',
    fail: 'Rechazada',
    verified: 'Verificado',
    rejected: 'Rechazado',
    stopped: 'No se pudo continuar',
    sent_back: 'Devuelta a pruebas'
  },
  fault: {
    out_of_range: 'Fuera de rango',
    spread_too_wide: 'Diferencia excesiva',
    failing_option: 'Falla',
    too_short: 'Detenido antes de tiempo'
  },
  answer: {
    not_applicable: 'No aplica',
    timer_started: 'Cronómetro iniciado',
    true: 'Sí',
    false: 'No'
  },
  fuel: {
    natural: 'Gas natural',
    propane: 'Propano',
    electric: 'Eléctrico'
  },
  category: {
    gas: 'Gas',
    electrical: 'Eléctrico',
    temperature: 'Temperatura',
    controls: 'Mandos',
    mechanical: 'Mecánico',
    cosmetic: 'Estético',
    other: 'Otro',
    site_not_ready: 'Local no preparado',
    wrong_fuel: 'Combustible equivocado',
    unsafe_isolated: 'Inseguro y aislado',
    oven_fault: 'Avería del horno',
    nobody_to_sign: 'Nadie para firmar',
    declined_to_sign: 'Se negó a firmar'
  },
  condition: {
    ok: 'Correcto',
    damaged: 'Con daños'
  },
  finding: {
    damaged: 'Dañado',
    short: 'Faltante',
    wrong_oven: 'Horno equivocado'
  },
  severity: {
    minor: 'Leve',
    major: 'Grave',
    unusable: 'Inservible'
  },
  decision: {
    accept: 'Aceptar tal cual',
    repair: 'Reparar en el sitio',
    return: 'Devolver a fábrica'
  },
  purpose: {
    photo: 'Foto',
    signature: 'Firma',
    crate: 'Embalaje completo',
    closeup: 'Detalle',
    label: 'Etiqueta',
    receipt: 'Albarán del transportista'
  },
  field: {
    body: 'El cuerpo de la solicitud',
    options: 'Opciones',
    points: 'Lugares',
    leastPoints: 'Lecturas necesarias',
    maxSpread: 'Diferencia máxima',
    leastSeconds: 'Duración mínima',
    serial: 'Número de serie',
    model: 'Modelo',
    fuel: 'Combustible',
    customer: 'Cliente',
    site: 'Dirección',
    contactName: 'Contacto en el sitio',
    contactPhone: 'Teléfono de contacto',
    dealerId: 'ID de distribuidor',
    email: 'Correo',
    password: 'Contraseña',
    currentPassword: 'Contraseña actual',
    code: 'Código',
    name: 'Nombre',
    role: 'Función',
    reason: 'Motivo',
    note: 'Nota',
    notes: 'Notas',
    comment: 'Comentario',
    carrier: 'Transportista',
    trackingNo: 'Número de seguimiento',
    invoiceNo: 'Número de factura',
    amount: 'Importe',
    currency: 'Moneda',
    condition: 'Estado',
    attempt: 'Intento',
    outcome: 'Última decisión',
    decision: 'Decisión',
    kind: 'Tipo',
    severity: 'Gravedad',
    server: 'Dirección del servidor',
    receiverName: 'Nombre de quien recibe',
    place: 'Lugar',
    customerName: 'Nombre del cliente',
    customerRole: 'Cargo del cliente',
    signatureId: 'Firma',
    carrierToldOn: 'Fecha del aviso al transportista',
    claimReference: 'Referencia de la reclamación',
    text: 'Descripción',
    date: 'Fecha',
    technicianId: 'Técnico',
    work: 'Trabajo realizado',
    parts: 'Piezas usadas',
    title: 'Título',
    tempC: 'Temperatura (°C)',
    minutes: 'Tiempo (minutos)',
    steps: 'Pasos',
    items: 'Puntos',
    attachments: 'Fotos',
    label: 'Texto',
    section: 'Sección',
    unit: 'Unidad',
    help: 'Ayuda',
    min: 'Mínimo',
    max: 'Máximo',
    companyName: 'Nombre de la empresa',
    claimBusinessDays: 'Días hábiles para avisar al transportista',
    timeZone: 'Zona horaria'
  }
};
