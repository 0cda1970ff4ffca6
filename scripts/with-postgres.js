// Runs a command with TEST_POSTGRES_URL naming a throwaway PostgreSQL server.
import { startCluster } from './postgres-cluster.js';
import { runGivenCommand } from './run-given-command.js';

const cluster = await startCluster();
await runGivenCommand({ TEST_POSTGRES_URL: cluster.url });
await cluster.remove();
