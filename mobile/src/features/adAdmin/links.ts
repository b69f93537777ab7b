import { router } from 'expo-router';

export const openAd = (id: string) => router.push(`/admin/ads/${id}`);

export const openNewAd = () => router.push('/admin/ads/new');

export const openAdvertiser = (name: string) =>
  router.push({ pathname: '/admin/advertiser', params: { name } });
