export default /* sql */ `
alter table product add unisex boolean not null default false;
`;
