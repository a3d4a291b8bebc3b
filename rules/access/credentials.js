export const ROLES = ['technician', 'manager', 'owner', 'admin'];
export const PASSWORD_LENGTH = { min: 10, max: 200 };

export const normalizeEmail = (email) => email.trim().toLowerCase();

/** Codes are read off a sticker or an e-mail, so case, spaces and dashes do not count. */
export const normalizeCode = (code) => code.replace(/[\s‐-―-]/g, '').toUpperCase();
