import type { units as english } from '../en/units';

export const units: typeof english = {
  units: {
    detail: 'Datos de la unidad',
    search: 'Buscar por número de serie',
    new: 'Nueva unidad',
    edit: 'Editar unidad',
    delete: 'Eliminar unidad',
    deleteTitle: '¿Eliminar {{serial}}?',
    saved: '{{serial}} guardada',
    none: 'Aún no hay unidades.',
    noneAdmin: 'Aún no hay unidades. Añada la primera o importe una hoja desde el menú.',
    noMatch: 'Ninguna unidad tiene ese número de serie.',
    anyFuel: 'Sin indicar',
    locked: 'Esta unidad ya se probó: su número de serie, modelo y combustible no se pueden cambiar.',
    timeline: 'Etapas',
    history: 'Historial',
    actions: 'Documentos y retenciones',
    sendBack: 'Devolver a pruebas',
    sendBackIntro:
      'Se abre un nuevo intento en Producción. El trabajo posterior queda registrado y debe repetirse. El pago se mantiene.',
    export: 'Exportar las unidades (CSV)',
    labels_one: 'Etiqueta QR de la unidad listada (PDF)',
    labels_other: 'Etiquetas QR de las primeras {{count}} (PDF)'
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
    search: 'Buscar título, modelo o unidad',
    none: 'No hay recetas para este modelo',
    new: 'Nueva receta',
    edit: 'Editar receta',
    editNamed: 'Editar {{title}}',
    delete: 'Eliminar receta',
    deleteTitle: '¿Eliminar «{{title}}»?',
    everyModel: 'Todos los modelos',
    oneUnit: 'Una unidad',
    serialHint: 'Solo si la receta es para un único horno.',
    stepsHint: 'Un paso por línea.'
  },
  quality: {
    none: 'Aún no hay pruebas. Los gráficos empiezan con el primer veredicto.',
    byWeek: 'Aprobados a la primera, por semana',
    byModel: 'Aprobados a la primera, por modelo',
    yield: '{{percent}} % ({{passed}}/{{tested}})',
    mostFailed: 'Comprobaciones que más fallan',
    readings: 'Lecturas entre unidades',
    export: 'Exportar las lecturas (CSV)',
    instrument: 'Hornos probados con un instrumento',
    instrumentId: 'ID del instrumento',
    find: 'Buscar hornos',
    tests: 'Pruebas',
    noTests: 'Ninguna prueba coincide.',
    chart: 'Gráfico de {{count}} lecturas, {{out}} fuera de rango',
    legend: 'La más antigua a la izquierda. La banda son los límites; una cruz está fuera de rango.'
  }
};
