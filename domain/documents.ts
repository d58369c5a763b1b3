export interface OrganisationDocument {
  id: string;
  orgId: string;
}

export interface GreenhouseDocument extends OrganisationDocument {
  greenhouseId: string;
}
