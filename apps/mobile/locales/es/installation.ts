import type { installation as english } from '../en/installation';

export const installation: typeof english = {
  job: {
    openMaps: 'Abrir en mapas',
    call: 'Llamar al sitio',
    short: {
      openMaps: 'Mapas',
      call: 'Llamar',
      scanPlate: 'Escanear',
      damageFound: 'Daños',
      take: 'Tomar',
      visit: 'Visita',
      installation: 'Instalación'
    },
    visit: 'Visita de todos los hornos del sitio',
    installation: 'Instalación de este horno',
    take: 'Tomar este trabajo',
    scanPlate: 'Escanear la placa',
    damageFound: 'Daños al desembalar',
    testBake: 'Recetas para la prueba de horneado'
  },
  openItems: {
    title: 'Pendientes',
    none: 'Ninguno',
    add: 'Añadir un pendiente',
    intro: 'Se imprime en el certificado y queda en la unidad hasta que alguien lo cierre.',
    close: 'Cerrar este pendiente',
    correct: 'Corregir este pendiente',
    closedBy: 'Cerrado por {{name}}: {{note}}'
  },
  handover: {
    turn: 'Muestre la pantalla al cliente',
    checked: '{{stage}}: lo comprobado',
    agreement: 'Lo que usted acepta',
    trained: 'Personas formadas',
    how: 'Forma de firma',
    screen: 'Firmar aquí',
    paper: 'Firmado en papel',
    submit: 'Enviar el traspaso',
    submitSignOff: 'Enviar la firma final',
    signedBy: 'Firmado por',
    changed: 'ahora {{theirs}} (el cliente vio {{mine}})',
    superseded: 'Sin validez: el horno volvió a pruebas'
  }
};
