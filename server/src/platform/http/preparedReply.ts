import { hash } from 'node:crypto';
import { constants, gunzipSync, gzipSync } from 'node:zlib';
import type { FastifyReply, FastifyRequest, onSendHookHandler } from 'fastify';

const COMPRESS_FROM_BYTES = 1024;
const ACCEPTS_GZIP = /\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/;

export const acceptsGzip = ({ headers }: FastifyRequest): boolean =>
  ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '');

/** A reply with its ETag and compressed form, each computed once however often it is sent. */
export class PreparedReply {
  private body?: Buffer;
  private readonly etag: string;
  private compressed?: Buffer;

  constructor(
    text: string | Buffer,
    private readonly gzipLevel = constants.Z_BEST_SPEED,
    private readonly type = 'application/json; charset=utf-8',
  ) {
    this.body = typeof text === 'string' ? Buffer.from(text) : text;
    this.etag = `W/"${hash('sha1', this.body, 'base64url')}"`;
  }

  /** The bytes that it holds now. */
  get size(): number {
    return (this.body?.length ?? 0) + (this.compressed?.length ?? 0);
  }

  /** Keeps only the compressed form, for a large reply that is cached. */
  shrink(): this {
    if (!this.body || this.body.length < COMPRESS_FROM_BYTES) return this;
    this.compress();
    this.body = undefined;
    return this;
  }

  /** Sets the status and headers that suit the request, and returns the bytes to send. */
  payloadFor(request: FastifyRequest, reply: FastifyReply): Buffer | null {
    reply.header('etag', this.etag);
    if (request.headers['if-none-match'] === this.etag) {
      reply.status(304);
      return null;
    }
    reply.type(this.type);
    const isSmall = this.body && this.body.length < COMPRESS_FROM_BYTES;
    if (isSmall || !acceptsGzip(request)) {
      return this.body ?? gunzipSync(this.compressed as Buffer);
    }
    reply.header('content-encoding', 'gzip');
    return this.compress();
  }

  private compress(): Buffer {
    // Copied, as zlib's result is a view of a larger block.
    this.compressed ??= Buffer.from(gzipSync(this.body as Buffer, { level: this.gzipLevel }));
    return this.compressed;
  }

  send(request: FastifyRequest, reply: FastifyReply): void {
    void reply.send(this.payloadFor(request, reply) ?? undefined);
  }
}

/** Gives every JSON read an ETag and compression. */
export const prepareJsonReads: onSendHookHandler = (request, reply, payload, done) => {
  const isJsonRead =
    typeof payload === 'string' &&
    request.method === 'GET' &&
    reply.statusCode === 200 &&
    String(reply.getHeader('content-type')).startsWith('application/json');
  done(null, isJsonRead ? new PreparedReply(payload).payloadFor(request, reply) : payload);
};
