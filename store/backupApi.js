import { shareBackupFile, shareCsvFile } from '@/services/backup/exportFiles';
import { pickBackupFile, restoreBackup } from '@/services/backup/restoreBackup';
import { api, createServiceQuery, DATABASE_TAGS } from '@/store/api';

const backupApi = api.injectEndpoints({
	endpoints: (build) => ({
		shareBackupFile: build.mutation({ queryFn: createServiceQuery(shareBackupFile) }),
		shareCsvFile: build.mutation({ queryFn: createServiceQuery(shareCsvFile) }),
		pickBackupFile: build.mutation({ queryFn: createServiceQuery(pickBackupFile) }),
		restoreBackup: build.mutation({
			queryFn: createServiceQuery(restoreBackup),
			invalidatesTags: DATABASE_TAGS,
		}),
	}),
});

export const {
	useShareBackupFileMutation,
	useShareCsvFileMutation,
	usePickBackupFileMutation,
	useRestoreBackupMutation,
} = backupApi;
