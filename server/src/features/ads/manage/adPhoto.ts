import { adoptPhoto, invalidField, type Context } from '../../../platform';
import { fieldFaults } from './refusals';

export async function holdAdPhoto(
  ctx: Context,
  photoId: string,
  adminId: string | undefined,
): Promise<string> {
  const id = await adoptPhoto(ctx, photoId, adminId);
  if (!id) throw invalidField('photoId', fieldFaults.unknownPhoto);
  return id;
}
