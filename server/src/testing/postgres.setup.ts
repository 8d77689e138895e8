import type { TestProject } from 'vitest/node';
import { startCluster } from './cluster';

export default async function setUp(project: TestProject): Promise<() => Promise<void>> {
  const cluster = await startCluster({ fsync: 'off', max_connections: '300' });
  project.provide('engine', { name: 'postgres', clusterUrl: cluster.url });
  return cluster.remove;
}
