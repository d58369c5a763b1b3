import { createOrganisation } from './organisations/createOrganisation';

export const teamCallables = { createOrganisation };
