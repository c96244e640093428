const en = {
  subject: (count: number, serials: string) => `Customer certificate${count > 1 ? 's' : ''}: ${serials}`,
  opening: (count: number): string =>
    count > 1
      ? 'Thank you. The certificates of your ovens are attached. Please keep them.'
      : 'Thank you. The certificate of your oven is attached. Please keep it.',
  warranty: (day: string) => `Warranty until ${day}`,
  service: (phone: string) => `For service, call ${phone} and give the oven’s serial number.`
};

const es: typeof en = {
  subject: (count, serials) => `Certificado${count > 1 ? 's' : ''} del cliente: ${serials}`,
  opening: (count) =>
    count > 1
      ? 'Gracias. Adjuntamos los certificados de sus hornos. Consérvelos, por favor.'
      : 'Gracias. Adjuntamos el certificado de su horno. Consérvelo, por favor.',
  warranty: (day) => `Garantía hasta el ${day}`,
  service: (phone) => `Para el servicio técnico, llame al ${phone} e indique el número de serie del horno.`
};

export const COPY_LETTER = { en, es };
