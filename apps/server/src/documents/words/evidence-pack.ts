const en = {
  title: 'Freight evidence pack',
  released: 'Released from final test',
  passedBy: 'Passed by',
  crated: 'Crated',
  confirmedBy: 'Confirmed by',
  handedOver: 'Handed to the carrier',
  dispatchedBy: 'Dispatched by',
  sentAgain: 'Sent again after the refusal',
  otherPhotos: 'Other photos after dispatch',
  step: 'Step',
  by: 'By',
  shipment: (number: number) => `Shipment ${number}`
};

const es: typeof en = {
  title: 'Dosier de pruebas del transporte',
  released: 'Liberado de la prueba final',
  passedBy: 'Aprobado por',
  crated: 'Embalado',
  confirmedBy: 'Confirmado por',
  handedOver: 'Entregado al transportista',
  dispatchedBy: 'Despachado por',
  sentAgain: 'Enviado de nuevo tras el rechazo',
  otherPhotos: 'Otras fotos posteriores al despacho',
  step: 'Paso',
  by: 'Por',
  shipment: (number) => `Envío ${number}`
};

export const EVIDENCE_PACK = { en, es };
