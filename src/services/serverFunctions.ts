import type { CallableName, IntakeRequest, IntakeResponse, RequestOf, ResponseOf } from '@safi/core/api';

export interface ServerFunctions {
  /** Calls a function as the signed-in user. Rejects with an `ApiError`. */
  callFunction: <Name extends CallableName>(name: Name, request: RequestOf<Name>) => Promise<ResponseOf<Name>>;
  /** The URL to which an automation posts bank texts. */
  intakeUrl: string;
  /** Posts as an automation does. Resolves for every answer of the intake; otherwise rejects with an `ApiError`. */
  postToIntake: (token: string, request: IntakeRequest) => Promise<IntakeResponse>;
  /** Needs no sign-in. Settles like `postToIntake`. */
  revokeIntakeToken: (token: string) => Promise<IntakeResponse>;
}
