export type GuideTopic = 'pooling' | 'copies' | 'trash' | 'recovery' | 'sharing' | 'versions';
