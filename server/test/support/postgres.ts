import { startCluster } from '../../../scripts/postgres';

export default async function setup(project) {
  const cluster = await startCluster({ fsync: 'off' });
  project.provide('postgresUrl', cluster.url());
  return () => cluster.remove();
}
