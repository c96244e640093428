import type { units as english } from '../en/units';

export const units: typeof english = {
  units: {
    detail: 'Datos de la unidad',
    new: 'Nueva unidad',
    edit: 'Editar unidad',
    delete: 'Eliminar unidad',
    deleteTitle: '¿Eliminar {{serial}}?',
    saved: '{{serial}} guardada',
    none: 'Aún no hay unidades.',
    noneAdmin: 'Aún no hay unidades. Añada la primera o importe una hoja desde el menú.',
    anyFuel: 'Sin indicar',
    locked: 'Esta unidad ya se probó: su número de serie, modelo y combustible no se pueden cambiar.',
    timeline: 'Etapas',
    history: 'Historial',
    sendBack: 'Devolver a pruebas',
    sendBackIntro:
      'Se abre un nuevo intento en Producción. El trabajo posterior queda registrado y debe repetirse. El pago se mantiene.',
    lockedChanges: 'Su cambio en esto no se guardará: {{fields}}.',
    filter: 'Etapa o retención',
    documents: 'Documentos',
    superseded: 'Anterior a una devolución',
    finishedBy: 'Terminada por {{name}}',
    queuedSince: 'En la cola desde el {{time}}',
    export: 'Exportar las unidades (CSV)'
  },
  find: {
    label: 'Serie, cliente, sitio…',
    none: 'Ningún número de serie, cliente, dirección, modelo o número de seguimiento coincide con «{{text}}».',
    notInQueue: 'Ningún horno de esta cola coincide con «{{text}}».',
    notOnPhone: 'Nada en este teléfono coincide con «{{text}}». Podrá buscar hornos antiguos cuando tenga señal.',
    noneFiltered: 'Con este filtro, nada coincide con «{{text}}».',
    filterEmpty: 'No hay unidades con este filtro.',
    clearFilter: 'Mostrar todo'
  },
  rows: {
    finished: 'Terminada',
    failing: 'Con fallo',
    unpaid: 'No puede salir'
  },
  labels: {
    choose: 'Elegir hornos para etiquetas QR',
    chooseListed: 'Elegir toda la lista',
    noneChosen: 'Toque los hornos que necesitan etiqueta.',
    tooMany: 'Un PDF admite como máximo {{max}} etiquetas.',
    print_one: 'Imprimir {{count}} etiqueta (PDF)',
    print_other: 'Imprimir {{count}} etiquetas (PDF)',
    range: 'Imprimir etiquetas {{first}}–{{last}} (PDF)'
  },
  deletion: {
    refused: 'Esta unidad no se puede eliminar',
    tested: 'Ya se probó, y su registro de prueba debe conservarse.',
    held: 'Está retenida. Libere primero la retención.',
    intro: 'Se elimina también:',
    history: 'Su tarea de Producción y su historial',
    answers_one: '{{count}} respuesta',
    answers_other: '{{count}} respuestas',
    photos_one: '{{count}} foto',
    photos_other: '{{count}} fotos',
    releasedHolds_one: '{{count}} retención liberada',
    releasedHolds_other: '{{count}} retenciones liberadas',
    entries_one: '{{count}} entrada de mantenimiento',
    entries_other: '{{count}} entradas de mantenimiento',
    recipes_one: '{{count}} receta propia',
    recipes_other: '{{count}} recetas propias',
    done: '{{serial}} eliminada'
  },
  import: {
    title: 'Importar unidades',
    intro: 'Guarde su hoja como CSV UTF-8. Primero verá una vista previa y no se guarda nada si alguna fila está mal.',
    columns:
      'Columnas: Número de serie, Modelo, Cliente, Dirección. Opcionales: ID de distribuidor, Combustible, Contacto en el sitio, Teléfono de contacto.',
    choose: 'Elegir archivo',
    summary: 'Unidades nuevas: {{created}}. Ya existentes: {{unchanged}}.',
    confirm_one: 'Importar {{count}} unidad',
    confirm_other: 'Importar {{count}} unidades',
    done_one: '{{count}} unidad importada',
    done_other: '{{count}} unidades importadas',
    errors_one: 'Corrija {{count}} error y elija el archivo de nuevo',
    errors_other: 'Corrija {{count}} errores y elija el archivo de nuevo',
    firstErrors: 'Estos son los primeros {{max}}.',
    row: 'Fila {{row}}',
    exists: 'Ya existe'
  },
  maintenance: {
    title: 'Mantenimiento',
    none: 'Aún no hay mantenimiento: añada la primera entrada',
    add: 'Añadir entrada',
    edit: 'Editar entrada',
    delete: 'Eliminar entrada',
    deleteTitle: '¿Eliminar esta entrada?'
  },
  recipes: {
    search: 'Título, modelo o unidad',
    none: 'No hay recetas para este modelo',
    new: 'Nueva receta',
    edit: 'Editar receta',
    delete: 'Eliminar receta',
    deleteTitle: '¿Eliminar «{{title}}»?',
    everyModel: 'Todos los modelos',
    oneUnit: 'Una unidad',
    one: 'Receta',
    noneYet: 'Aún no hay recetas.',
    noMatch: 'Ningún título, modelo o unidad de receta coincide con «{{text}}».',
    serialHint: 'Solo si la receta es para un único horno. Toma el modelo de ese horno.',
    stepsHint: 'Un paso por línea.'
  },
  quality: {
    byWeek: 'Aprobados a la primera, por semana',
    byModel: 'Aprobados a la primera, por modelo',
    yield: '{{percent}} % ({{passed}}/{{tested}})',
    mostFailed: 'Comprobaciones que más fallan',
    readings: 'Lecturas entre unidades',
    readingsShort: 'Lecturas',
    export: 'Exportar las lecturas (CSV)',
    tests: 'Pruebas',
    noTests: 'Ninguna prueba coincide.',
    chart: 'Gráfico de {{count}} lecturas, {{out}} fuera de rango'
  }
};
