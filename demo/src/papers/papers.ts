import type { ProfileForm, VehicleKind } from '@cargo/domain'
import { translate } from '@cargo/domain/translate'
import sharp from 'sharp'
import type { Papers } from '../enrolment'
import { drawPdf, type Field } from './pdf'
import { drawCard, drawVehicle } from './pictures'

interface Holder extends Pick<ProfileForm, 'vehicleKind' | 'plate' | 'capacityKg'> {
  name: string
  hasExpiredLicence?: boolean
}

const photograph = async (svg: string, width?: number): Promise<Blob> =>
  new Blob([new Uint8Array(await sharp(Buffer.from(svg)).resize(width).jpeg({ quality: 90 }).toBuffer())])

const validFor = (years: number): Field => ['Valid until', `31 March ${new Date().getFullYear() + years}`]

/** Documents that agree with the application, each marked SAMPLE. The registration is a PDF. */
export async function drawPapers({ name, vehicleKind, plate, capacityKg, hasExpiredLicence }: Holder): Promise<Papers> {
  const holder: Field[] = [
    ['Name', name],
    ['Date of birth', '1 January 1990'],
  ]
  const licenceFields: Field[] = [...holder, ['Categories', 'B, C, CE'], validFor(hasExpiredLicence ? -2 : 4)]
  const [id, licence, vehiclePhoto] = await Promise.all([
    photograph(drawCard('IDENTITY CARD', '#24598f', [...holder, ['Number', '000 000 000'], validFor(7)])),
    photograph(drawCard('DRIVING LICENCE', '#9a3b63', licenceFields)),
    photograph(drawVehicle(vehicleKind, plate)),
  ])
  const registration = drawPdf('Vehicle registration certificate', [
    ['Owner', name],
    ['Plate', plate],
    ['Kind of vehicle', translate('en', `vehicle.${vehicleKind}`)],
    ['Capacity', `${capacityKg.toLocaleString('en')} kg`],
    validFor(2),
  ])
  return { id, licence, vehiclePhoto, registration: new Blob([registration]) }
}

/** For providers who are approved before anyone can look. Clients see only the vehicle, so it stands for all four. */
export async function drawTokenPapers(kind: VehicleKind): Promise<Papers> {
  const vehiclePhoto = await photograph(drawVehicle(kind, 'DEMO'), 480)
  return { id: vehiclePhoto, licence: vehiclePhoto, registration: vehiclePhoto, vehiclePhoto }
}

export const drawProof = (kind: VehicleKind, type: 'loading' | 'handover'): Promise<Blob> =>
  photograph(drawVehicle(kind, type === 'loading' ? 'LOADING' : 'HAND-OVER'), 480)
