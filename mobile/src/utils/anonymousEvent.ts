import type { ErrorEvent, StackFrame } from '@sentry/react-native';

const BUNDLE_NAME = /[\w.-]+\.(js|bundle|jsbundle)(?=$|[?#])/;
const IDENTIFIER = /^[\w$.<> ]{1,100}$/;

const asIdentifier = (name?: string) => (name && IDENTIFIER.test(name) ? name : undefined);

function anonymousFrame({ filename = '', lineno, colno, in_app, ...frame }: StackFrame) {
  const [bundle] = BUNDLE_NAME.exec(filename) ?? [];
  const place = { filename: bundle && `app:///${bundle}`, lineno, colno, in_app };
  return { ...place, function: asIdentifier(frame.function) };
}

/**
 * Keeps where the code failed and nothing else. What is kept is named, so that a field which a
 * later Sentry adds stays out. An error's message goes too, since it can quote any data.
 */
export function anonymousEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk } = event;
  const values = event.exception?.values?.map(({ type: name, mechanism, stacktrace }) => ({
    type: asIdentifier(name) ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.map(anonymousFrame) },
  }));
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk },
    exception: { values },
  };
}
