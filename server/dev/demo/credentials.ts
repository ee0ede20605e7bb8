export const DEMO_SCHOOL_CODE = 'RIVERSIDE';
export const DEMO_PASSWORD = 'campanile-demo';

export const DEMO_ACCOUNTS = {
  student: { accountNo: '20260142', name: 'Lin Yue' },
  classmate: { accountNo: '20260107', name: 'Chen Wei' },
  teacher: { accountNo: 'T1001', name: 'Zhang Hui' },
  dormManager: { accountNo: 'D2001', name: 'Maria Costa' },
  admin: { accountNo: 'A3001', name: 'Gao Lan' },
};

export const DEMO_LOGINS = Object.entries(DEMO_ACCOUNTS).map(([label, account]) => ({
  label,
  ...account,
  schoolCode: DEMO_SCHOOL_CODE,
  password: DEMO_PASSWORD,
}));

export function getDemoTerminalKey(terminalId: string): string {
  return `demo-key-${terminalId}`;
}
