export { ReportScreen as default } from '@/components/finance/report/ReportScreen';
