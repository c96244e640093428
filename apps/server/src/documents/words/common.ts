// What several documents say. In this folder, the Spanish is model-translated from the English.
const en = {
  printed: (time: string, zone: string) => `Printed ${time}. All times are in the ${zone} time zone.`,
  received: (time: string) => `received ${time}`,
  page: (page: number, pages: number) => `Page ${page} of ${pages}`,
  unreadable: 'The image could not be read',
  model: 'Model',
  customer: 'Customer',
  site: 'Site',
  dealer: 'Dealer',
  carrier: 'Carrier',
  trackingNo: 'Tracking number',
  oven: 'Oven',
  time: 'Time',
  result: 'Result',
  notes: 'Notes',
  photos: 'Photos',
  labels: 'Unit labels'
};

const es: typeof en = {
  printed: (time, zone) => `Impreso el ${time} · Todas las horas son de la zona horaria ${zone}`,
  received: (time) => `recibido ${time}`,
  page: (page, pages) => `Página ${page} de ${pages}`,
  unreadable: 'No se pudo leer la imagen',
  model: 'Modelo',
  customer: 'Cliente',
  site: 'Dirección',
  dealer: 'Distribuidor',
  carrier: 'Transportista',
  trackingNo: 'Número de seguimiento',
  oven: 'Horno',
  time: 'Fecha y hora',
  result: 'Resultado',
  notes: 'Notas',
  photos: 'Fotos',
  labels: 'Etiquetas de unidades'
};

export const COMMON = { en, es };
