export { ClubWorkspace as default } from '@/features/clubs/screens/ClubWorkspace';
