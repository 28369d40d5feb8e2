import type { MultipartFile } from '@fastify/multipart';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest, onRouteHookHandler } from 'fastify';
import { invalid, PortalError } from '../errors';

const MEBIBYTE = 1024 * 1024;
const FORM_OVERHEAD_BYTES = 64 * 1024;
const EXPECTED_FORM = 'Send multipart/form-data with the file in the field "file".';

const fileTooLarge = (maxBytes: number) =>
  new PortalError(413, 'file_too_large', `File over ${maxBytes / MEBIBYTE} MB.`);

/** The form's parser throws plain errors, so it is known by being neither the disk nor the database. */
const asRefusal = (error: unknown) =>
  error instanceof DrizzleQueryError || (error instanceof Error && 'syscall' in error)
    ? error
    : invalid(`The form is malformed or was cut short. ${EXPECTED_FORM}`);

/** Hands the request's one file to `consume` as a stream, and refuses it past `maxBytes`. */
export async function receiveFile<T>(
  request: FastifyRequest,
  maxBytes: number,
  consume: (part: MultipartFile) => Promise<T>,
): Promise<T> {
  if (!request.isMultipart()) throw new PortalError(415, 'unsupported_type', EXPECTED_FORM);
  if (Number(request.headers['content-length']) > maxBytes + FORM_OVERHEAD_BYTES) {
    throw fileTooLarge(maxBytes);
  }
  let part: MultipartFile | undefined;
  try {
    part = await request.file({ limits: { fileSize: maxBytes }, throwFileSizeLimit: false });
    if (!part) throw invalid(EXPECTED_FORM);
    const result = await consume(part);
    if (part.file.truncated) throw fileTooLarge(maxBytes);
    return result;
  } catch (error) {
    // Left unread, the rest of the body would stall the sender, who would never see the refusal.
    request.raw.unpipe().resume();
    throw error instanceof PortalError ? error : asRefusal(error);
  }
}

/** A form reaches a JSON route as no body at all, which one with only optional fields would obey. */
export const refuseFormsInPlaceOfJson: onRouteHookHandler = (route) => {
  if (!route.schema?.body || route.schema.consumes) return;
  route.preValidation = [route.preValidation ?? []].flat().concat((request, _reply, done) => {
    done(
      request.isMultipart() ? new PortalError(415, 'unsupported_type', 'Send JSON.') : undefined,
    );
  });
};
