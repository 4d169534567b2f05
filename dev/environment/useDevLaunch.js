import { useEffect, useRef, useState } from 'react';
import { createDevEnvironment } from '@/dev/environment/createDevEnvironment';
import { readLaunchParameters } from '@/dev/environment/launchParameters';

/**
 * Prepares the dev environment from the launch URL, and again on each `relaunchApp(parameters)`.
 * `status` is `preparing`, `ready` or `failed`; the app may be mounted only while it is `ready`.
 */
export function useDevLaunch() {
	const [launch, setLaunch] = useState({ status: 'preparing' });
	const startedLaunchRef = useRef(null);

	useEffect(() => {
		// Fast Refresh runs effects again, and must not start a second preparation.
		if (launch.status !== 'preparing' || startedLaunchRef.current === launch) {
			return;
		}
		startedLaunchRef.current = launch;
		runLaunch(launch).then(setLaunch);
	}, [launch]);

	function relaunchApp(parameters) {
		setLaunch({ status: 'preparing', environment: launch.environment, parameters });
	}

	return { ...launch, relaunchApp };
}

async function runLaunch(launch) {
	const environment = launch.environment ?? (await createDevEnvironment());
	try {
		await environment.prepareLaunch(launch.parameters ?? (await readLaunchParameters()));
		return { status: 'ready', environment };
	} catch (error) {
		return { status: 'failed', environment, error };
	}
}
