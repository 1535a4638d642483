import { startCluster } from '../../../../e2e/support/postgres';

export default async function setup(project) {
  const cluster = await startCluster();
  project.provide('clusterUrl', cluster.url);
  return cluster.dispose;
}
