import { getNote, saveNote } from '@/services/notes';
import { api, createServiceQuery } from '@/store/api';

const notesApi = api.injectEndpoints({
	endpoints: (build) => ({
		getNote: build.query({
			queryFn: createServiceQuery(getNote),
			providesTags: ['History', 'Notes', 'Entitlement'],
		}),
		saveNote: build.mutation({
			queryFn: createServiceQuery(saveNote),
			invalidatesTags: (result, error) => (error ? [] : ['Notes']),
		}),
	}),
});

export const { useGetNoteQuery, useSaveNoteMutation } = notesApi;
