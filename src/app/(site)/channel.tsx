export { ChannelScreen as default } from '@/components/channel/ChannelScreen';
