export interface TeamCollections {}
