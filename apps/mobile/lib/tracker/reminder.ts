export interface Reminder {
  id: string;
  time: Date;
  title: string;
  body: string;
  targetPath: string;
}
