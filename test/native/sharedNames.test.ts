import {
  PUSH_PING_INTERVAL_MS,
  PUSH_SOCKET_EVENT,
  PUSH_SOCKET_PATH,
  pushMessageSchema,
} from '@foyer/contract/push';
import { UNAUTHENTICATED_ERROR } from '@foyer/contract/realtime';
import { MAX_CALL_DURATION_MS, RING_TIMEOUT_MS } from '@foyer/contract/timing';
import { expect, it } from 'vitest';
import { phoneModule } from './support/androidProject';
import { listMatches, readSources, readText } from './support/projectFiles';

// No compiler checks a string that both TypeScript and native code contain.

const { kotlinSource } = phoneModule;
const swiftSource = readSources('ios/Foyer', '.swift');
const typeScriptSource = readSources('src/native', '.ts');

function getKotlinConstant(name: string) {
  const [literal] = listMatches(kotlinSource, new RegExp(`const val ${name} = (.+)`, 'g'));
  return literal.startsWith('"') ? JSON.parse(literal) : Number(literal.replace(/[_L]/g, ''));
}

it.each(
  Object.entries({
    PUSH_SOCKET_PATH,
    PUSH_SOCKET_EVENT,
    PUSH_PING_INTERVAL_MS,
    UNAUTHENTICATED_ERROR,
  }),
)("Kotlin's %s equals the contract's", (name, expectedValue) => {
  expect(getKotlinConstant(name)).toBe(expectedValue);
});

it('allows a JS task to outlast the longest call', () => {
  expect(getKotlinConstant('TASK_TIMEOUT_MS')).toBeGreaterThan(
    RING_TIMEOUT_MS + MAX_CALL_DURATION_MS,
  );
});

it('registers exactly the JS tasks that Kotlin starts', () => {
  expect(listMatches(typeScriptSource, /registerJsTask\(\s*'(\w+)'/g)).toEqual(
    listMatches(kotlinSource, /JsTaskService\.createIntent\(\w+, "(\w+)"/g),
  );
});

it('registers exactly the root components that Kotlin and Swift mount', () => {
  const mountedNames = listMatches(
    kotlinSource + swiftSource,
    /(?:getMainComponentName\(\): String =|withModuleName:) "(\w+)"/g,
  );

  expect(listMatches(readText('index.js'), /registerComponent\('(\w+)'/g)).toEqual(mountedNames);
});

it.each(listMatches(typeScriptSource, /const (\w+)_CHANNEL_ID =/g))(
  'uses the id with which Kotlin creates channel %s',
  (name) => {
    expect(typeScriptSource).toContain(`${name}_CHANNEL_ID = '${getKotlinConstant(name)}'`);
  },
);

it.each(listMatches(typeScriptSource, /'(app\.foyer\.[\w.]+)'/g))(
  'declares the notification target %s in the manifest',
  (className) => {
    expect(phoneModule.classNames).toContain(className);
  },
);

it.each(listMatches(typeScriptSource, /smallIcon: '(\w+)'/g))(
  'defines the notification icon %s',
  (name) => {
    expect(phoneModule.resources).toContain(`drawable/${name}`);
  },
);

it.each(listMatches(swiftSource, /dictionaryPayload\["(\w+)"\]/g))(
  'includes the field %s, which Swift reads, in a ring message',
  (fieldName) => {
    const ringSchema = pushMessageSchema.options.find(
      ({ shape }) => shape.type.value === 'call:ring',
    );

    expect(ringSchema.shape).toHaveProperty(fieldName);
  },
);
