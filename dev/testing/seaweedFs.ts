import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { CreateBucketCommand, PutObjectCommand } from '@aws-sdk/client-s3';
import { MINUTE_MS } from '@boothline/domain';
import { createS3Client, type S3MediaStoreOptions } from '@boothline/functions';
import waitFor from 'p-wait-for';
import which from 'which';

import { getFreePort } from '../backend/emulatorWorkspace';
import { LOOPBACK_HOST } from '../backend/loopbackEnvironment';

const ACCESS_KEY = 'test-access-key';
const SECRET_KEY = 'test-secret-key';
const S3_CONFIG_FILE = 's3.json';
/** With any identity configured, SeaweedFS refuses anonymous requests. */
const S3_CONFIG = {
  identities: [
    {
      name: 'test',
      credentials: [{ accessKey: ACCESS_KEY, secretKey: SECRET_KEY }],
      actions: ['Admin'],
    },
  ],
};
const INTERNAL_PORT_FLAGS = [
  'master.port',
  'master.port.grpc',
  'volume.port',
  'volume.port.grpc',
  'filer.port',
  'filer.port.grpc',
  's3.port.grpc',
];

export interface SeaweedFs {
  /** Addresses a bucket that accepts writes. */
  storeOptions: S3MediaStoreOptions;
  stop(): Promise<void>;
}

async function getServerArguments(directory: string, s3Port: number): Promise<string[]> {
  const portArguments = await Promise.all(
    INTERNAL_PORT_FLAGS.map(async (flag) => `-${flag}=${await getFreePort()}`),
  );
  return [
    'server',
    `-dir=${directory}`,
    `-ip=${LOOPBACK_HOST}`,
    `-ip.bind=${LOOPBACK_HOST}`,
    ...portArguments,
    '-master.telemetry=false',
    '-volume.max=32',
    '-volume.minFreeSpace=0',
    '-filer.localSocket=filer.sock',
    '-s3',
    `-s3.port=${s3Port}`,
    '-s3.port.iceberg=0',
    '-s3.localSocket=s3.sock',
    `-s3.config=${S3_CONFIG_FILE}`,
  ];
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url, { method: 'HEAD' }).then(
    () => true,
    () => false,
  );
}

/**
 * Once the first write has allocated a volume, SeaweedFS 4.18 blocks writes until 15 s after its
 * start. The second write waits for that, so that no test does.
 */
async function createWritableBucket(options: S3MediaStoreOptions): Promise<void> {
  const client = createS3Client(options);
  await client.send(new CreateBucketCommand({ Bucket: options.bucket }));
  for (const key of ['first', 'second']) {
    await client.send(new PutObjectCommand({ Bucket: options.bucket, Key: key, Body: key }));
  }
}

/** Starts an S3 server with the `weed` program on PATH. */
export async function startSeaweedFs(): Promise<SeaweedFs> {
  const executablePath = await which('weed');
  const directory = await mkdtemp(path.join(tmpdir(), 'boothline-seaweedfs-'));
  await writeFile(path.join(directory, S3_CONFIG_FILE), JSON.stringify(S3_CONFIG));
  const s3Port = await getFreePort();
  const storeOptions: S3MediaStoreOptions = {
    endpoint: `http://${LOOPBACK_HOST}:${s3Port}`,
    region: 'us-east-1',
    bucket: 'boothline-test',
    accessKeyId: ACCESS_KEY,
    secretAccessKey: SECRET_KEY,
  };

  const server = spawn(executablePath, await getServerArguments(directory, s3Port), {
    cwd: directory,
    // SeaweedFS also reads settings and credentials from the environment and the home directory.
    env: { HOME: directory, TMPDIR: directory },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(server, 'close');
  let output = '';
  server.stderr.on('data', (chunk: Buffer) => (output += chunk));

  async function stop(): Promise<void> {
    // The data is disposable, so there is no need for a graceful shutdown.
    server.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true, force: true });
  }

  try {
    await waitFor(() => server.exitCode !== null || isResponding(storeOptions.endpoint), {
      timeout: MINUTE_MS,
    });
    await createWritableBucket(storeOptions);
  } catch (error) {
    await stop();
    throw new Error(`SeaweedFS did not start:\n${output}`, { cause: error });
  }
  return { storeOptions, stop };
}
